import PropTypes from 'prop-types';
import { View } from 'react-native';

/** FlashList throws when a row reports its size just after a shorter list replaced it, as in fast typing. */
export default function ListCell({ onLayout, ...view }) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes('index out of bounds')) throw error;
    }
  }
  return <View onLayout={reportSize} {...view} />;
}

ListCell.propTypes = { onLayout: PropTypes.func.isRequired };
