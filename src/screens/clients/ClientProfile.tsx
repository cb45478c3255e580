import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ActionTile } from '../../components/controls/ActionTile';
import { DetailRow } from '../../components/DetailRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../domain/dates';
import { useDependencies, useFormatter } from '../../providers/RuntimeProvider';
import type { Client } from '../../storage/schema';

export function ClientProfile({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { linkOpener } = useDependencies();
  const { name, phone, email, address } = client;
  const callClient = phone ? () => linkOpener.openDialer(phone) : undefined;
  const emailClient = email ? () => linkOpener.openEmail(email) : undefined;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} isLarge />
        <Column grow>
          <Text variant="title">{name}</Text>
          <Text variant="caption" color="textMuted">
            {t('clients.since', { month: formatDate(toLocalDate(client.createdAt), 'monthYear') })}
          </Text>
        </Column>
      </Row>
      <DetailRow label={t('contact.phone')} value={phone} onPress={callClient} />
      <DetailRow label={t('contact.email')} value={email} onPress={emailClient} />
      <DetailRow label={t('contact.address')} value={address} />
      {Boolean(phone ?? email ?? address) && (
        <Row wrap align="stretch">
          {callClient && (
            <ActionTile icon="call-outline" label={t('contact.call')} onPress={callClient} />
          )}
          {emailClient && (
            <ActionTile icon="mail-outline" label={t('contact.sendEmail')} onPress={emailClient} />
          )}
          {address !== null && (
            <ActionTile
              icon="navigate-outline"
              label={t('contact.directions')}
              onPress={() => linkOpener.openDirections(address)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
