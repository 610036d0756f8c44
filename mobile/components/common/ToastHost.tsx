import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { shadows } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TOP_MARGIN = 8;
const VISIBILITY_TIME_MS = 5_000;

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  fillClassName: string;
}

function ToastCard({ toast: { text1, text2, isVisible }, icon, fillClassName }: ToastCardProps): ReactElement {
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join('. ') : null);
  return (
    <View
      accessible
      className={`mx-4 min-h-14 flex-row items-center gap-3 self-stretch rounded-dialog px-4 py-3 ${fillClassName}`}
      style={shadows.floating}
    >
      <Icon name={icon} size={24} color="inverse" />
      <View className="flex-1">
        <AppText variant="strong" color="inverse">
          {text1}
        </AppText>
        {!!text2 && (
          <AppText variant="small" color="inverse" numberOfLines={4}>
            {text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark-circle" fillClassName="bg-accentStrong" />,
  error: (toast) => <ToastCard toast={toast} icon="alert-circle" fillClassName="bg-danger" />,
  info: (toast) => <ToastCard toast={toast} icon="information-circle" fillClassName="bg-tabBar" />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} visibilityTime={VISIBILITY_TIME_MS} />;
}
