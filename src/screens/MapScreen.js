import Screen from '../components/kit/Screen';
import { useLocale } from '../hooks/useLocale';

export default function MapScreen() {
  const { t } = useLocale();
  return <Screen isRoot title={t('tabs.map')} />;
}
