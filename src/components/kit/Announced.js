import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has screen readers speak `message` when it changes. An `alert` is also spoken when it first shows. */
export default function Announced({ message, role, ...view }) {
  const spoken = useRef(role === 'alert' ? null : message);
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios' && message !== spoken.current)
      AccessibilityInfo.announceForAccessibility(message);
    spoken.current = message;
  }, [message]);
  return <View role={role} aria-live="polite" {...view} />;
}

Announced.propTypes = { message: PropTypes.string.isRequired, role: PropTypes.oneOf(['alert']) };
