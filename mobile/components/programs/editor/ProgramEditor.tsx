import { idSchema } from '@fanstead/domain/schemas/common';
import { programRequestSchema, type Program, type ProgramDefinition } from '@fanstead/domain/schemas/program';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBarnOptions } from '@/components/barns/useBarnOptions';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StepIndicator } from '@/components/common/StepIndicator';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanManage } from '@/hooks/usePermission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createProgram, updateProgram } from '@/services/programsApi';
import { useProgramErrors } from '../useProgramErrors';
import { createFormValues, createRequest } from './formValues';
import { SaveAsDraftDialog } from './SaveAsDraftDialog';
import { useDeviceOptions } from './useDeviceOptions';
import { EDITOR_STEPS, useEditorSteps } from './useEditorSteps';

// The server derives the barn from the targets. The form asks for it first, to narrow the pickers.
const formSchema = programRequestSchema.safeExtend({ barnId: idSchema });

interface ProgramEditorProps {
  /** Absent for a new program, which starts from `template`. */
  program?: Program;
  template: Partial<ProgramDefinition>;
  onSaved: (program: Program) => void;
}

export function ProgramEditor({ program, template, onSaved }: ProgramEditorProps): ReactElement {
  const { t } = useTranslation();
  const { tempUnit } = useFormatter();
  const { describeRequestError } = useProgramErrors();
  const canManage = useCanManage();
  const { defaultBarnId } = useBarnOptions();
  const getDeviceOptions = useDeviceOptions(program?.id);
  // The save carries the version that the form was filled from, so it cannot overwrite another admin's edit.
  const [openedProgram] = useState(program);
  const [initialValues] = useState(() =>
    createFormValues(program ?? template, program?.barnId ?? defaultBarnId, tempUnit),
  );
  const [isSavingAsDraft, setIsSavingAsDraft] = useState(false);
  const isActive = program?.state === 'active';

  const saveMutation = useApiMutation(['programs', 'devices'], (api, definition: ProgramDefinition) => {
    if (!openedProgram) return createProgram(api, definition);
    const { id, version } = openedProgram;
    return updateProgram(api, id, { ...definition, version, activate: isActive && !isSavingAsDraft });
  });
  const form = useSchemaForm({
    initialValues,
    schema: formSchema,
    toRequest: (values) => createRequest(values, getDeviceOptions(values.barnId), tempUnit),
    onSubmit: (definition) => saveMutation.mutateAsync(definition, { onSuccess: onSaved }),
  });
  const { stepIndex, isBlocked, openStep, validateSteps } = useEditorSteps(form);
  const Fields = EDITOR_STEPS[stepIndex]?.Fields;
  const isLastStep = stepIndex === EDITOR_STEPS.length - 1;

  return (
    <FormikProvider value={form}>
      <ScrollContent key={stepIndex}>
        <StepIndicator
          labels={EDITOR_STEPS.map(({ name }) => t(`programEditor.steps.${name}`))}
          currentIndex={stepIndex}
          onSelect={openStep}
        />
        {Fields && <Fields options={getDeviceOptions(form.values.barnId)} />}
        <View className="mt-auto gap-3 pt-4">
          {isBlocked && <Notice tone="danger" message={t('programEditor.checkFields')} />}
          {saveMutation.error && <Notice tone="danger" message={describeRequestError(saveMutation.error)} />}
          <View className="flex-row gap-3">
            {stepIndex > 0 && (
              <Button
                label={t('common.back')}
                variant="cancel"
                className="flex-1"
                onPress={() => openStep(stepIndex - 1)}
              />
            )}
            {!isLastStep && (
              <Button
                label={t('common.next')}
                variant={program ? 'outline' : 'primary'}
                className="flex-1"
                onPress={() => openStep(stepIndex + 1)}
              />
            )}
          </View>
          {(isLastStep || program) && (
            <Button
              label={isActive ? t('programEditor.saveAndActivate') : t('common.save')}
              loading={form.isSubmitting}
              disabled={!canManage}
              onPress={() => validateSteps(form.handleSubmit)}
            />
          )}
          {isActive && (
            <Button
              label={t('programEditor.saveAsDraft')}
              variant="link"
              disabled={!canManage || form.isSubmitting}
              onPress={() => validateSteps(() => setIsSavingAsDraft(true))}
            />
          )}
        </View>
      </ScrollContent>
      {program && (
        <SaveAsDraftDialog program={program} visible={isSavingAsDraft} onCancel={() => setIsSavingAsDraft(false)} />
      )}
      <DiscardGuard enabled={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
