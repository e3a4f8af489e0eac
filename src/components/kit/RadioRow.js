import PropTypes from 'prop-types';
import { colors } from '../../theme';
import Icon from './Icon';
import ListRow from './ListRow';

export default function RadioRow({ selected, ...row }) {
  const mark = (
    <Icon
      name={selected ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      color={selected ? colors.brand : colors.outline}
    />
  );
  return (
    <ListRow role="radio" aria-checked={selected} leading={mark} trailingIcon={null} {...row} />
  );
}

RadioRow.propTypes = { selected: PropTypes.bool.isRequired };
