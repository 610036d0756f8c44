import Toast from 'react-native-toast-message';

export function showToast(type: 'success' | 'error' | 'info', message: string, detail?: string): void {
  Toast.show({ type, text1: message, text2: detail });
}
