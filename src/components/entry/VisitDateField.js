import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { PRECISIONS, useVisitDateDraft } from '../../hooks/useVisitDateDraft';
import { colors, field, text } from '../../theme';
import Callout from '../kit/Callout';
import ChipGroup from '../kit/ChipGroup';
import Heading from '../kit/Heading';
import Segmented from '../kit/Segmented';
import TextButton from '../kit/TextButton';
import DayPicker from './DayPicker';

export default function VisitDateField({ date, onChange }) {
  const { t, format } = useLocale();
  const draft = useVisitDateDraft(date, onChange);
  const [clearings, setClearings] = useState(0);
  const precisions = PRECISIONS.map((value) => ({ value, label: t(`entry.precision.${value}`) }));
  const months = format.monthNames('short').map((label, at) => ({ value: at + 1, label }));

  function clear() {
    draft.clear();
    setClearings(clearings + 1);
  }

  return (
    <>
      <Heading title={t('entry.date')}>
        <Text aria-live="polite" style={date ? text.label : text.meta}>
          {date ? format.date(date) : t('entry.noDate')}
        </Text>
      </Heading>
      <View style={styles.fields}>
        <Segmented
          label={t('entry.date')}
          options={precisions}
          value={draft.precision}
          onChange={draft.choosePrecision}
        />
        {draft.precision === 'day' ? (
          <DayPicker key={clearings} date={date} onPick={draft.pickDay} />
        ) : (
          <TextInput
            aria-label={t('entry.precision.year')}
            placeholder={t('entry.yearExample')}
            placeholderTextColor={colors.muted}
            inputMode="numeric"
            value={draft.year}
            onChangeText={draft.typeYear}
            onBlur={draft.leaveYear}
            style={field}
          />
        )}
        {draft.fault && (
          <View role="alert">
            <Callout
              icon="alert-circle"
              color={colors.brand}
              message={t(`entry.fault.${draft.fault}`)}
            />
          </View>
        )}
        {draft.precision === 'month' && (
          <ChipGroup
            label={t('entry.precision.month')}
            options={months}
            value={draft.month}
            onChange={draft.pickMonth}
          />
        )}
      </View>
      {date && (
        <TextButton
          icon="close"
          label={t('entry.removeDate')}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </>
  );
}

VisitDateField.propTypes = { date: PropTypes.string, onChange: PropTypes.func.isRequired };

const styles = StyleSheet.create({ fields: { gap: 10 }, clear: { alignSelf: 'flex-start' } });
