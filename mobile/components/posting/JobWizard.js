import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { WIZARD_STEPS } from '../../hooks/useJobWizard.js';
import { Button } from '../common/Button.js';
import { BackButton, Header } from '../common/Header.js';
import { IconButton } from '../common/IconButton.js';
import { Column } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';
import { ProgressSegments } from '../common/Progress.js';
import { Screen, ScrollContent } from '../common/Screen.js';
import { Text } from '../common/Text.js';
import { DocumentStep } from './DocumentStep.js';
import { LocationStep } from './LocationStep.js';
import { ReviewStep } from './ReviewStep.js';
import { TimeStep } from './TimeStep.js';

const STEPS = {
  document: { question: 'What needs notarizing?', Step: DocumentStep },
  location: { question: 'Where will you sign?', Step: LocationStep },
  time: { question: 'When suits you?', Step: TimeStep },
  review: { Step: ReviewStep },
};

/** Renders a `wizard` of useJobWizard. `children` go above the current step. */
export function JobWizard({
  wizard,
  title,
  reviewQuestion,
  submitLabel,
  offlineConsequence,
  children,
}) {
  const navigation = useNavigation();
  const { form, step } = wizard;
  const { errors } = useFormState({ control: form.control });
  const { question = reviewQuestion, Step } = STEPS[step];
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const isLastStep = step === 'review';
  useHardwareBack(wizard.canGoBack, wizard.goBack);

  // An error describes the value that was submitted, so it goes once that value changes.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && form.clearErrors(name),
      }),
    [form],
  );

  const header = (
    <Header
      title={title}
      left={wizard.canGoBack && <BackButton onPress={wizard.goBack} />}
      right={<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={errors.root?.server ?? (step === 'time' && errors.timing)} />
      <Button
        label={isLastStep ? submitLabel : 'Continue'}
        trailingIcon="arrow-forward"
        needsNetwork={isLastStep || step === 'location'}
        isLoading={wizard.isBusy}
        onPress={wizard.goForward}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} offlineConsequence={offlineConsequence}>
      <ScrollContent key={step}>
        <ProgressSegments
          segmentTones={WIZARD_STEPS.map((name, index) => (index <= stepIndex ? 'primary' : null))}
        />
        <Column>
          <Text variant="eyebrow" tone="primary">
            Step {stepIndex + 1} of {WIZARD_STEPS.length}
          </Text>
          <Text variant="title" role="heading">
            {question}
          </Text>
        </Column>
        {children}
        <Step form={form} editedJob={wizard.editedJob} onEditStep={wizard.editStep} />
      </ScrollContent>
    </Screen>
  );
}
