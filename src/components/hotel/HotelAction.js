import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useHotelSearch } from '../../hooks/useHotelSearch';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../i18n/labels';
import { text } from '../../theme';
import { locationInContext } from '../../utils/hotelPlaces';
import { siteShape } from '../kit/shapes';
import Touchable from '../kit/Touchable';
import HotelButton from './HotelButton';
import HotelSheet from './HotelSheet';

/** One tap searches at the main location. The line below says so, and opens the options. */
export default function HotelAction({ site, country, locationId, isCompact }) {
  const { t, language, labels } = useLocale();
  const [chosenPlace, setChosenPlace] = useState(null);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const place = chosenPlace ?? { location: site.locations[0] };
  const { party, dates, isOffline, open } = useHotelSearch(site, place);

  function whereLabel() {
    if (place.town) return t('place.in', { town: place.town.names[language] });
    return place.location.town ? labels.whereabouts(place.location) : t('hotel.atRemoteSite');
  }

  return (
    <View>
      <HotelButton
        label={t('hotel.book')}
        icon="bed"
        look={isCompact ? 'outlined' : 'filled'}
        isOffline={isOffline}
        onPress={open}
        style={isCompact ? styles.compact : undefined}
      />
      <Touchable onPress={() => setSheetOpen(true)} style={styles.options}>
        <Text style={styles.line}>
          {dotted(whereLabel(), dates && labels.stay(dates), labels.party(party))}
          {' · '}
          <Text style={text.link}>{t('hotel.options')}</Text>
        </Text>
      </Touchable>
      {isSheetOpen && (
        <HotelSheet
          site={site}
          firstLocation={locationInContext(site, { country, locationId })}
          chosenPlace={chosenPlace}
          onChoosePlace={setChosenPlace}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
}

HotelAction.propTypes = {
  site: siteShape.isRequired,
  country: PropTypes.string,
  locationId: PropTypes.string,
  isCompact: PropTypes.bool,
};

const styles = StyleSheet.create({
  compact: { paddingVertical: 6, borderWidth: 1 },
  options: { justifyContent: 'center', paddingVertical: 4 },
  line: { ...text.meta, lineHeight: 18, textAlign: 'center' },
});
