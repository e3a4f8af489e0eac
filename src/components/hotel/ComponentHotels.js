import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { siteShape } from '../kit/shapes';
import HotelSheet from './HotelSheet';

/** Gives `children` a function that opens the hotel sheet at one of a site's components. */
export default function ComponentHotels({ site, children }) {
  const [location, setLocation] = useState(null);
  const [chosenPlace, setChosenPlace] = useState(null);
  const openAt = useCallback((picked) => {
    setLocation(picked);
    setChosenPlace(null);
  }, []);
  return (
    <>
      {children(openAt)}
      {location && (
        <HotelSheet
          site={site}
          firstLocation={location}
          chosenPlace={chosenPlace}
          onChoosePlace={setChosenPlace}
          onClose={() => setLocation(null)}
        />
      )}
    </>
  );
}

ComponentHotels.propTypes = { site: siteShape.isRequired, children: PropTypes.func.isRequired };
