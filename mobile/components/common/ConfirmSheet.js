import { colors } from '../../styles/theme.js';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  needsNetwork = true,
  isLoading,
  error,
  onConfirm,
  onClose,
  onShow,
  children,
}) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      onShow={onShow}
      closesOnBackdrop={!children}
      worksOffline={!needsNetwork}
    >
      {Boolean(text) && <Text color={colors.secondary}>{text}</Text>}
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        needsNetwork={needsNetwork}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

/** A ConfirmSheet that submits a form of useValidatedForm. */
export function FormSheet({ form, ...props }) {
  return (
    <ConfirmSheet
      isLoading={form.isSubmitting}
      error={form.submitError}
      onConfirm={form.submit}
      {...props}
    />
  );
}
