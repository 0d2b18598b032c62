import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { limits } from '../../../../../core/contract/limits';
import type { Thread } from '../../../../../core/contract/threads.contract';
import type { QuickPhrase } from '../../../../../core/rules/messages';
import { describeRefusal } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { lastingIdOf, noteTyping } from '../../../../services/messages';
import { keepPhoto, type LocalPhoto } from '../../../../services/storage';
import { GrowingInput } from '../../../../shared/components/chat';
import { Row } from '../../../../shared/components/layout';
import { usePhotoChooser } from '../../../../shared/components/photos';
import {
  Callout,
  IconButton,
  toastRefusal,
} from '../../../../shared/components/ui';
import {
  useAction,
  useBottomInset,
  useFormat,
  useIsWide,
} from '../../../../shared/hooks';
import { colors, corners, space } from '../../../../theme';
import {
  changeDraft,
  draftOf,
  hasContent,
  sendDraft,
  useMessageDraft,
} from '../../hooks/useMessageDraft';
import { Attachments, NoticeOptions } from './Attachments';
import { QuickStrip } from './QuickStrip';
import { ThreadStanding } from './ThreadStanding';

const PHOTOS_AT_ONCE = 6;
const DOUBLE_TAP_MS = 2_000;

interface ComposerProps {
  thread: Thread;
  input: RefObject<TextInput | null>;
  onSend: () => void;
}

function Writing({ thread, input, onSend }: ComposerProps): ReactElement {
  const t = useConversationTexts();
  const format = useFormat();
  const isWide = useIsWide();
  const draftId = lastingIdOf(thread);
  const draft = useMessageDraft(draftId);
  const [attach] = useAction(async (picked: LocalPhoto[]) => {
    for (const photo of picked) {
      const kept = await keepPhoto(photo);
      changeDraft(draftId, { photos: [...draftOf(draftId).photos, kept] });
    }
  });
  const chooser = usePhotoChooser(attach, PHOTOS_AT_ONCE);

  const longest = Math.max(
    draft.text.trim().length,
    draft.notice?.spanishText.trim().length ?? 0,
  );
  const extra = longest - limits.noteLength;
  const problem =
    extra > 0
      ? t('tooLong', {
          extra: format.quantity(extra),
          most: format.quantity(limits.noteLength),
        })
      : chooser.problem;

  function send(phrase?: QuickPhrase): void {
    sendDraft(thread, phrase).catch(toastRefusal);
    onSend();
  }

  function sendWritten(): void {
    // The stored draft, which a first tap has emptied before a second is drawn.
    const written = draftOf(draftId);
    if (hasContent(written) && extra <= 0) {
      send();
    }
    // In a browser the button takes the focus, which would close the keyboard.
    if (written.text !== '') {
      input.current?.focus();
    }
  }

  const lastTap = useRef({ phrase: '', at: 0 });
  function sendPhrase(phrase: QuickPhrase): void {
    const { phrase: last, at } = lastTap.current;
    if (phrase !== last || Math.abs(Date.now() - at) > DOUBLE_TAP_MS) {
      lastTap.current = { phrase, at: Date.now() };
      send(phrase);
    }
  }

  return (
    <>
      <QuickStrip
        draftId={draftId}
        isUrgent={draft.urgent}
        isNotice={!!draft.notice}
        onPhrase={hasContent(draft) || draft.notice ? undefined : sendPhrase}
      />
      <Attachments draftId={draftId} draft={draft} />
      {!!problem && <Callout tone="red" message={problem} />}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('choosePhotos')}
          busy={chooser.busy}
          onPress={() => chooser.choose('library')}
        />
        {!isWide && draft.text === '' && (
          <IconButton
            icon="camera-outline"
            label={t('takePhoto')}
            onPress={() => chooser.choose('camera')}
            style={styles.camera}
          />
        )}
        <GrowingInput
          ref={input}
          label={t(draft.notice ? 'notice' : 'message')}
          value={draft.text}
          autoFocus={isWide}
          onEnter={isWide ? sendWritten : undefined}
          onChangeText={text => {
            changeDraft(draftId, { text });
            noteTyping(thread.id);
          }}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('send')}
          disabled={!hasContent(draft) || extra > 0}
          onPress={sendWritten}
          style={styles.send}
        />
      </Row>
      {draft.notice && (
        <NoticeOptions draftId={draftId} notice={draft.notice} />
      )}
    </>
  );
}

export function Composer(props: ComposerProps): ReactElement {
  const { thread } = props;
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <ThreadStanding thread={thread} />
      <View style={styles.content}>
        {thread.closure ? (
          <Callout
            tone="grey"
            icon="lock-outline"
            message={describeRefusal({ code: thread.closure })}
          />
        ) : (
          <Writing {...props} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  content: { gap: space.xs, padding: space.sm, paddingTop: space.xs },
  camera: { marginLeft: -space.xs },
  send: { marginLeft: space.xs, borderRadius: corners.round },
});
