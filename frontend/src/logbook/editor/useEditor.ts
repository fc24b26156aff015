import { useRef, useState } from 'react';
import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

import type {
  EditorControls,
  EditorFailure,
} from '@/shared/form/editorControls';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

import { deviceLogbook } from '../instance';
import { type Change, CommitRefusal } from '../store/changes';
import { abandonDraft, saveDraft, type SaveTarget } from './saveDraft';
import type { EditableEntity } from './subject';
import { type FormOptions, useDraftedForm } from './useDraftedForm';
import { useLeaveGuard } from './useLeaveGuard';

export interface EditorOptions<
  E extends EditableEntity,
  Values extends FieldValues,
  Output,
> extends FormOptions<E, Values, Output> {
  /** All that Save changes. The first `put` of the subject's entity is the edited record. */
  toChanges(output: Omit<Output, 'photos'>, target: SaveTarget<E>): Change[];
  /** Runs on valid input, to ask the user something first; `false` keeps the form open. */
  beforeSave?(output: Output): Promise<boolean>;
  /** Where to go after Save. By default, back. */
  onSaved?(saved: Change['record']): void;
}

export interface Editor<
  Values extends FieldValues,
  Output,
> extends EditorControls {
  form: UseFormReturn<Values, unknown, Output>;
  /** Sets a top-level value that the app found by itself, which does not make the form dirty. */
  prefill<Name extends Path<Values>>(
    name: Name,
    value: PathValue<Values, Name>
  ): void;
  /** Commits changes in place of the form's, such as deleting its record, and leaves. */
  leaveWith(changes: Change[], onDone?: () => void): Promise<void>;
}

export function failureOf(error: unknown): EditorFailure {
  return error instanceof CommitRefusal ? error.reason : 'storage';
}

/** The one mechanism behind every form: validation, dirty guard, drafts and all-or-nothing Save. */
export function useEditor<
  E extends EditableEntity,
  Values extends FieldValues,
  Output,
>(options: EditorOptions<E, Values, Output>): Editor<Values, Output> {
  const { subject, toChanges, beforeSave, onSaved } = options;
  const { close } = useAppNavigation();
  const { form, keeper, isDirty, isRecovered, startOver, prefill } =
    useDraftedForm(options);
  const guard = useLeaveGuard(isDirty);
  const [failure, setFailure] = useState<EditorFailure>();
  const [refusals, setRefusals] = useState(0);
  const [isSaving, setSaving] = useState(false);
  // State alone would let a double tap through before it renders.
  const isEnding = useRef(false);

  async function finish(step: () => Promise<() => void>) {
    if (isEnding.current) return;
    isEnding.current = true;
    setSaving(true);
    setFailure(undefined);
    try {
      guard.leave(await step());
    } catch (error) {
      isEnding.current = false;
      setSaving(false);
      setFailure(failureOf(error));
    }
  }

  async function saveValid(output: Output) {
    if (beforeSave && !(await beforeSave(output))) return;
    const { photos: _photos, ...fields } = output as Output & {
      photos?: unknown;
    };
    await finish(async () => {
      const saved = await keeper.end((draft) =>
        saveDraft(deviceLogbook, subject, draft, (target) =>
          toChanges(fields, target)
        )
      );
      return onSaved ? () => onSaved(saved) : close;
    });
  }

  function refuse() {
    setFailure(undefined);
    setRefusals((count) => count + 1);
  }

  const abandon = (changes?: Change[]) =>
    keeper.end((draft) => abandonDraft(deviceLogbook, subject, draft, changes));

  return {
    form,
    failure,
    isSaving,
    refusals,
    hasErrors: Object.keys(form.formState.errors).length > 0,
    isRecovered,
    startOver,
    prefill,
    save: () => form.handleSubmit(saveValid, refuse)(),
    cancel: close,
    isAskingToDiscard: guard.isAsking,
    keepEditing: guard.keepEditing,
    // A storage that fails must not trap the user in the form.
    discard: () => abandon().then(guard.proceed, guard.proceed),
    leaveWith: (changes, onDone = close) =>
      finish(() => abandon(changes).then(() => onDone)),
  };
}
