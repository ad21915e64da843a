import { CHECKLIST_KINDS, CHECKLIST_STAGES, YES_NO } from '@election-platform/contract/checklists';
import { QUESTION_KINDS } from '@election-platform/contract/survey-rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Empty,
  goBack,
  IconButton,
  Loading,
  QueryState,
  Screen,
  SubmitButton,
  TextField,
  useConfirm,
  useConfirmExit,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { questionValues, toInput } from '@/features/surveys/form-values';
import { QuestionEditor } from '@/features/surveys/question-editor';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';

const BLANK_QUESTION = { kind: 'yesNo', text: '', options: '', problemAnswer: null };
const BLANK = { title: '', stage: 'opening', questions: [{ ...BLANK_QUESTION, options: [] }] };

function ProblemAnswer({ control, name, kind }) {
  const { t } = useTranslation('checklists');
  if (kind !== 'yesNo') return null;
  const options = [
    ...YES_NO.map((value) => ({ value, label: t(`values.${value}`) })),
    { value: null, label: t('edit.neither') },
  ];
  return (
    <ChoiceField
      control={control}
      name={`${name}.problemAnswer`}
      label={t('edit.problemAnswer')}
      options={options}
    />
  );
}

function Editor({ teamId, checklist: { id: checklistId, questions, ...details } }) {
  const { t } = useTranslation('checklists');
  const confirm = useConfirm();
  const call = checklistId ? 'updateChecklist' : 'createChecklist';
  const form = useCallForm(call, {
    defaultValues: { teamId, checklistId, ...details, questions: questionValues(questions) },
    toInput,
  });
  const { control, getValues } = form;
  const allowLeaving = useConfirmExit(form.formState.isDirty);
  function leave() {
    allowLeaving();
    goBack();
  }
  const save = useAction(call, { onSuccess: leave });
  const remove = useAction('deleteChecklist', { onSuccess: leave, onError: showFailure });
  async function askToRemove() {
    if (
      await confirm({
        title: details.title,
        text: t('edit.removeText'),
        action: t('edit.remove'),
        danger: true,
      })
    )
      remove.mutate({ teamId, checklistId });
  }
  const addedKinds = CHECKLIST_KINDS.filter((kind) => !QUESTION_KINDS.includes(kind)).map((value) => ({
    value,
    label: t(`kinds.${value}`),
  }));
  return (
    <Screen
      access="user"
      title={t('one')}
      actions={checklistId && <IconButton icon="trash-2" label={t('edit.remove')} onPress={askToRemove} />}
      footer={
        <SubmitButton
          form={form}
          label={t('edit.save')}
          onPress={form.submit((input) => save.mutateAsync(input))}
        />
      }
    >
      <TextField control={control} name="title" label={t('edit.name')} maxLength={80} />
      <ChoiceField
        control={control}
        name="stage"
        label={t('edit.stage')}
        options={CHECKLIST_STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <QuestionEditor {...{ control, getValues, addedKinds }} blank={BLANK_QUESTION} More={ProblemAnswer} />
    </Screen>
  );
}

export function ChecklistEditorScreen() {
  const { t } = useTranslation('checklists');
  const { teamId, checklistId } = useLocalSearchParams();
  const query = useCall('listChecklists', { teamId }, { refetchOnMount: 'always' });
  const stored = query.isFetchedAfterMount && query.data?.items.find(({ id }) => id === checklistId);
  if (stored || !checklistId) return <Editor teamId={teamId} checklist={stored || BLANK} />;
  return (
    <Screen access="user" title={t('one')}>
      <QueryState query={query}>
        {() => (query.isFetching ? <Loading /> : <Empty title={t('answer.gone')} />)}
      </QueryState>
    </Screen>
  );
}
