import type { Controller } from '@fanstead/domain/schemas/controller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';

/** Shows whether `controller` is connected, what to check if it is not, and the last message that the server rejected. */
export function ConnectionState({ controller }: { controller: Controller }): ReactElement {
  const { connected, lastRejection, rejectedMessageCount } = controller;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <>
      {connected ? (
        <Notice tone="success" title={t('controllers.connected')} message={t('controllers.connectedMessage')} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('controllers.disconnected')}
          message={t('controllers.disconnectedMessage')}
        />
      )}
      {lastRejection && (
        <Notice
          tone="warning"
          title={t('controllers.rejectedMessages', { rejectedMessageCount })}
          message={`${formatDateTime(lastRejection.rejectedAt)}\n${lastRejection.reason}`}
        />
      )}
    </>
  );
}
