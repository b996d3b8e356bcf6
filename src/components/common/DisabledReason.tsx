import { AppText } from './AppText';

/** Says why the button beside it is disabled. */
export function DisabledReason({ text }: { text: string }) {
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
      {text}
    </AppText>
  );
}
