import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { StatusLabel } from './status-label';

export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert">
      <StatusLabel tone="danger" icon="alert-circle" label={message} />
    </View>
  );
}
