import { formatAccountCode } from '@fanstead/domain/accounts/accountCodes';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { useIncomingLink } from '@/hooks/useIncomingLink';
import { useIsSignedIn } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { parseAccountLink } from '@/utils/accountLink';

const ROUTES_BY_LINK_KIND = { invitation: 'AcceptInvitation', reset: 'SetPassword' } as const;

/** Opens the screen of a mailed link. A link to another server waits until the user confirms its address. */
export function LinkHandler(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { serverUrl, changeServerUrl } = useSettings();
  const { url, dismissLink } = useIncomingLink();
  const link = useMemo(() => (url === null ? null : parseAccountLink(url)), [url]);

  useEffect(() => {
    if (link === null || link.serverUrl !== serverUrl) return;
    navigation.dispatch(StackActions.push(ROUTES_BY_LINK_KIND[link.kind], { code: formatAccountCode(link.code) }));
    dismissLink();
  }, [link, serverUrl, navigation, dismissLink]);

  return (
    <ConfirmDialog
      visible={link !== null && link.serverUrl !== serverUrl}
      title={t('accountLink.title')}
      message={t('accountLink.message')}
      confirmLabel={t('accountLink.confirm')}
      worksOffline
      onConfirm={() => link && void changeServerUrl(link.serverUrl)}
      onCancel={dismissLink}
    >
      <AppText variant="strong" centered>
        {link?.serverUrl}
      </AppText>
      {isSignedIn && <Notice tone="warning" message={t('accountLink.signOutWarning')} />}
    </ConfirmDialog>
  );
}
