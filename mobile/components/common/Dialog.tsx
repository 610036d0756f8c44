import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IllustrationProps } from '@/components/illustrations/RoundIllustration';
import { AppText } from './AppText';
import { useDialogPresentation } from './useDialogPresentation';
import { ErrorRevealContext } from './useErrorReveal';

const FADE_DURATION_MS = 150;
const ILLUSTRATION_SIZE = 112;
const WINDOW_MARGIN = 20;
// The library's own backdrop flashes when it fades out on a phone, so it only takes the taps and the content is tinted.
const MODAL_STYLE: ViewStyle = { margin: 0, backgroundColor: 'rgba(0, 0, 0, 0.5)' };
const CONTAINER_STYLE: ViewStyle = { flex: 1, justifyContent: 'center', paddingHorizontal: WINDOW_MARGIN };

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the closing animation. */
  onClosed?: () => void;
  illustration?: ComponentType<IllustrationProps>;
  /** false for children that scroll themselves, such as a virtualized list. */
  scrollable?: boolean;
  /** Stacked buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Keeps the last visible content during the closing animation, when the caller has often cleared its subject. */
const RetainedContent = memo(
  function RetainedContent({ children }: { visible: boolean; children: ReactNode }): ReactElement {
    // A field in a dialog must not scroll the form behind it.
    return <ErrorRevealContext value={null}>{children}</ErrorRevealContext>;
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

export function Dialog(props: DialogProps): ReactElement {
  const { visible, title, onClose, onClosed, illustration: Illustration, scrollable = true, footer, children } = props;
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isPresented, markDisplayed, markHidden } = useDialogPresentation(visible);

  const content = (
    <View className="shrink gap-3 px-5">
      {Illustration && (
        <View className="items-center">
          <Illustration size={ILLUSTRATION_SIZE} />
        </View>
      )}
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      {children}
    </View>
  );

  return (
    <ReactNativeModal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        Keyboard.dismiss();
        markDisplayed();
      }}
      onModalHide={() => {
        markHidden();
        onClosed?.();
      }}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      backdropColor="transparent"
      deviceHeight={frame.height}
      style={MODAL_STYLE}
    >
      <KeyboardAvoidingView behavior="padding" pointerEvents={visible ? 'box-none' : 'none'} style={CONTAINER_STYLE}>
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-md shrink gap-4 self-center rounded-dialog bg-page py-5"
          style={{ marginTop: insets.top + WINDOW_MARGIN, marginBottom: insets.bottom + WINDOW_MARGIN }}
        >
          <RetainedContent visible={visible}>
            {scrollable ? (
              <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" className="grow-0">
                {content}
              </ScrollView>
            ) : (
              content
            )}
            {!!footer && <View className="gap-3 px-5">{footer}</View>}
          </RetainedContent>
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}
