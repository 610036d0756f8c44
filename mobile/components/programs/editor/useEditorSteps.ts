import { setNestedObjectValues, type FormikProps } from 'formik';
import { useState, type ComponentType } from 'react';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { DeviceOptions, ProgramFormValues } from './formValues';
import { OptionsStep } from './OptionsStep';
import { RulesStep } from './RulesStep';
import { TargetStep } from './TargetStep';

interface EditorStep {
  name: 'devices' | 'rules' | 'options';
  Fields: ComponentType<{ options: DeviceOptions }>;
  fieldNames: (keyof ProgramFormValues)[];
}

export const EDITOR_STEPS: EditorStep[] = [
  { name: 'devices', Fields: TargetStep, fieldNames: ['name', 'barnId', 'targetFanIds', 'sensorIds'] },
  { name: 'rules', Fields: RulesStep, fieldNames: ['rules'] },
  {
    name: 'options',
    Fields: OptionsStep,
    fieldNames: [
      'schedule',
      'sprinkler',
      'failSafeSpeedPct',
      'hysteresisC',
      'outsideScheduleRules',
      'minimumVentilation',
    ],
  },
];

interface EditorSteps {
  stepIndex: number;
  /** The user tried to continue, and the current step still has an error. */
  isBlocked: boolean;
  /** Opens the step, or else the first earlier one that has an error. */
  openStep: (index: number) => void;
  /** Calls `onValid`, or else opens the first step that has an error. */
  validateSteps: (onValid: () => void) => void;
}

export function useEditorSteps(form: FormikProps<ProgramFormValues>): EditorSteps {
  const [{ stepIndex, wasRefused }, setPosition] = useState({ stepIndex: 0, wasRefused: false });

  async function validateStepsBefore(endIndex: number, onValid: () => void): Promise<void> {
    const errors = await form.validateForm();
    const invalidStep = EDITOR_STEPS.slice(0, endIndex).find(({ fieldNames }) =>
      fieldNames.some((name) => errors[name]),
    );
    if (!invalidStep) return onValid();
    setPosition({ stepIndex: EDITOR_STEPS.indexOf(invalidStep), wasRefused: true });
    await form.setTouched(setNestedObjectValues(errors, true), false);
  }

  function openStep(index: number): void {
    void validateStepsBefore(index, () => setPosition({ stepIndex: index, wasRefused: false }));
  }

  useHardwareBack(stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined);

  const hasError = EDITOR_STEPS[stepIndex]?.fieldNames.some((name) => form.errors[name]) === true;
  return {
    stepIndex,
    isBlocked: wasRefused && hasError,
    openStep,
    validateSteps: (onValid) => void validateStepsBefore(EDITOR_STEPS.length, onValid),
  };
}
