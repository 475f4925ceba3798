import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  buildGeocodeRequest,
  buildJobInput,
  jobFormSchema,
  resolveFormWindow,
} from '../utils/jobForm.js';
import { useGeocoder } from './locations.js';
import { showRequestError } from './useValidatedForm.js';

const STEP_FIELDS = {
  document: ['documentType', 'signerCount', 'witnessCount', 'language'],
  location: ['mode', 'address', 'arrivalDetails'],
  time: ['windowStart', 'windowEnd'],
  review: ['budgetCents', 'notes'],
};

export const WIZARD_STEPS = Object.keys(STEP_FIELDS);

const findStepWithError = ({ fields = {} }) =>
  WIZARD_STEPS.find((step) => STEP_FIELDS[step].some((field) => field in fields));

/** The state of the four-step job form. The last step calls `onSubmit(jobInput, formValues)`. */
export function useJobWizard({ initialValues, initialStep, editedJob, onSubmit }) {
  const form = useForm({ resolver: zodResolver(jobFormSchema), defaultValues: initialValues });
  const geocodeAddress = useGeocoder();
  const [step, setStep] = useState(initialStep);
  const [returnsToReview, setReturnsToReview] = useState(Boolean(editedJob));
  const [isBusy, setIsBusy] = useState(false);
  // State would update too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  async function validateStep(name) {
    if (name === 'time') {
      const { error } = resolveFormWindow(form.getValues(), new Date(), editedJob);
      if (error) form.setError('timing', { message: error });
      return !error;
    }
    const isValid = await form.trigger(STEP_FIELDS[name], { shouldFocus: true });
    if (isValid && name === 'location')
      form.setValue('location', await geocodeAddress(buildGeocodeRequest(form.getValues())));
    return isValid;
  }

  // Earlier steps are validated again, since a time chosen a while ago may now be too soon.
  async function advanceStep() {
    const nextIndex = Math.max(
      WIZARD_STEPS.indexOf(step) + 1,
      returnsToReview ? WIZARD_STEPS.length - 1 : 0,
    );
    for (const name of WIZARD_STEPS.slice(0, nextIndex)) {
      if (!(await validateStep(name))) return setStep(name);
    }
    if (step !== 'review') return setStep(WIZARD_STEPS[nextIndex]);
    return onSubmit(buildJobInput(form.getValues(), new Date(), editedJob), form.getValues());
  }

  async function goForward() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    form.clearErrors();
    try {
      await advanceStep();
    } catch (error) {
      showRequestError(form, error);
      setStep(findStepWithError(error) ?? step);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  function editStep(name) {
    setReturnsToReview(true);
    setStep(name);
  }

  function goBack() {
    setStep(
      returnsToReview && step !== 'review'
        ? 'review'
        : WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1],
    );
    setReturnsToReview(Boolean(editedJob));
  }

  // An edit starts at the review step, so it has no step before that.
  const canGoBack = step === 'review' ? !editedJob : returnsToReview || step !== WIZARD_STEPS[0];

  return { form, step, editedJob, isBusy, canGoBack, goForward, goBack, editStep };
}
