import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from './Button.js';
import { DiscardGuard } from './DiscardGuard.js';
import { Header } from './Header.js';
import { ErrorNotice } from './Notice.js';
import { Screen, ScrollContent } from './Screen.js';

/** A screen around a form of useValidatedForm. Once submitted, it goes back or to `returnTab`. */
export function FormScreen({
  title,
  form,
  submitLabel = 'Save',
  offlineConsequence,
  returnTab,
  isSaved,
  children,
}) {
  const navigation = useNavigation();
  // `isSaved` tells of a submission that succeeded although its reply was lost.
  const isDone = form.isSubmitSuccessful || (form.isSubmitted && isSaved);

  useEffect(() => {
    if (!isDone) return;
    if (returnTab) navigation.popTo('Tabs', { screen: returnTab });
    else navigation.goBack();
  }, [isDone, navigation, returnTab]);

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={submitLabel}
        needsNetwork
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={title} />}
      footer={footer}
      offlineConsequence={offlineConsequence}
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasChanges={form.isDirty && !isDone} />
    </Screen>
  );
}
