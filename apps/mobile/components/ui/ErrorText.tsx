import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

/** A validation error. It announces itself, because iOS has no live regions. */
export function ErrorText({ message, style }: ErrorTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="metadata" color="statusCritical" style={style}>
      {message}
    </AppText>
  );
}
