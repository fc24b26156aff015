import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HelpButton } from '@/shared/navigation/HelpButton';
import { useHelp } from '@/shared/navigation/useHelp';
import { Button } from '@/shared/ui/Button';
import { Confirmation } from '@/shared/ui/Confirmation';
import { FaultyFields } from '@/shared/ui/faultyFields';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { ReportBusy } from './busy';
import type { EditorControls } from './editorControls';
import { useRevealErrors } from './useRevealErrors';

export interface Deletion {
  label: string;
  question: string;
  consequence?: string;
  onConfirm: () => void;
}

interface EditorFrameProps {
  title: string;
  editor: EditorControls;
  children: ReactNode;
  /** Beside Save, such as a running total. */
  summary?: ReactNode;
  /** Adds a delete button that asks first. */
  deletion?: Deletion;
  /** Save, Delete and the confirmations get `-save`, `-delete`, `-discard` and `-deletion` appended. */
  testID: string;
}

export function EditorFrame({
  title,
  editor,
  children,
  summary,
  deletion,
  testID,
}: EditorFrameProps) {
  const { t } = useTranslation(['editor', 'common']);
  const help = useHelp('save-and-recover-drafts');
  const { faultyFields, scrollRef } = useRevealErrors(editor.refusals);
  const [isFieldBusy, setFieldBusy] = useState(false);
  const [isAskingToDelete, setAskingToDelete] = useState(false);

  const footer = (
    <>
      {editor.failure && (
        <Notice
          tone="danger"
          message={t(`failure.${editor.failure}`)}
          action={help}
          testID={`${testID}-failure`}
        />
      )}
      {editor.hasErrors && (
        <Text
          variant="note"
          tone="danger"
          role="alert"
          testID={`${testID}-errors`}
        >
          {t('checkFields')}
        </Text>
      )}
      <View className="flex-row items-center gap-4">
        {summary ? <View className="flex-1">{summary}</View> : null}
        <Button
          label={t('common:save')}
          onPress={editor.save}
          busy={editor.isSaving || isFieldBusy}
          className="flex-1"
          testID={`${testID}-save`}
        />
      </View>
    </>
  );

  return (
    <ScreenFrame
      scroll
      scrollRef={scrollRef}
      header={
        <Header
          title={title}
          onClose={editor.cancel}
          actions={<HelpButton />}
        />
      }
      footer={footer}
      testID={testID}
    >
      {editor.isRecovered && (
        <Notice
          icon="history"
          message={t('recovered')}
          action={{ label: t('startOver'), onPress: editor.startOver }}
          testID={`${testID}-recovered`}
        />
      )}
      <FaultyFields value={faultyFields}>
        <ReportBusy value={setFieldBusy}>{children}</ReportBusy>
      </FaultyFields>
      {deletion && (
        <>
          <Button
            variant="link"
            icon="trash-can-outline"
            label={deletion.label}
            onPress={() => setAskingToDelete(true)}
            testID={`${testID}-delete`}
          />
          <Confirmation
            open={isAskingToDelete}
            title={deletion.question}
            message={deletion.consequence}
            actions={[
              {
                label: t('common:delete'),
                danger: true,
                onPress: () => {
                  setAskingToDelete(false);
                  deletion.onConfirm();
                },
              },
            ]}
            onClose={() => setAskingToDelete(false)}
            testID={`${testID}-deletion`}
          />
        </>
      )}
      <Confirmation
        open={editor.isAskingToDiscard}
        title={t('discard.title')}
        message={t('discard.message')}
        actions={[
          {
            label: t('discard.confirm'),
            danger: true,
            onPress: editor.discard,
          },
        ]}
        cancelLabel={t('discard.keep')}
        onClose={editor.keepEditing}
        testID={`${testID}-discard`}
      />
    </ScreenFrame>
  );
}
