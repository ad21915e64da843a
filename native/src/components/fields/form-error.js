import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Callout } from '../callout';

export function FormError({ form, message = form?.formError }) {
  // A browser reads out an alert as it appears; a phone has to be told.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Callout role="alert" tone="danger" text={message} /> : null;
}
