import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountAvatar } from '../../components/AccountAvatar';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { EmptyStateView } from '../../components/EmptyStateView';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OpenDeclarationCard } from '../../components/OpenDeclarationCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { useAccounts } from '../../hooks/useAccounts';
import type { ScreenProps } from '../../navigation/routes';
import { prepareNoteCard } from '../../services/notes/noteReadQuery';
import type { NoteViewProps } from './NoteViewProps';

/** AADE refuses to show the note to this company. A haulier can still take the goods. */
export function HiddenNoteView({ account, locator, live }: NoteViewProps): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation<ScreenProps<'NoteCard'>['navigation']>();
  const otherAccounts = useAccounts().filter(({ id }) => id !== account.id);
  const { note, openDeclaration, read } = live;
  const canTakeGoods = note?.qrUrl !== undefined && !note.state;

  /** The screens below belong to the previous account, so the new card sits on the tabs. */
  function switchAccount(other: Account): void {
    const otherLocator = note?.qrUrl && !('url' in locator) ? { url: note.qrUrl } : locator;
    void core.accounts.activateAccount(other.id);
    prepareNoteCard(core, other, otherLocator);
    navigation.popToTop();
    navigation.push('NoteCard', { accountId: other.id, locator: otherLocator });
  }

  function takeGoods(): void {
    navigation.navigate('DeclarationForm', {
      accountId: account.id,
      locator,
      action: 'start',
      role: 'carrier',
    });
  }

  return (
    <ScreenLayout
      title={t('note.title')}
      caption={account.label}
      footer={
        canTakeGoods && (
          <ActionBar>
            <Button
              label={t('note.driver.take')}
              icon="truck-fast-outline"
              variant="outline"
              onPress={takeGoods}
            />
          </ActionBar>
        )
      }
    >
      <ScrollContent>
        {openDeclaration && <OpenDeclarationCard declaration={openDeclaration} read={read} />}
        <EmptyStateView icon="eye-off-outline" title={t('failure.notParty')} />
        <Card isList>
          <DividedList>
            {otherAccounts.map(other => (
              <ListRow
                key={other.id}
                leading={<AccountAvatar label={other.label} />}
                title={other.label}
                caption={t('common.vatValue', { vat: other.vat })}
                onPress={() => switchAccount(other)}
              />
            ))}
            {otherAccounts.length === 0 && (
              <ListRow
                leading={<IconTile icon="plus" size={44} />}
                title={t('accounts.add')}
                onPress={() => navigation.navigate('AccountForm')}
              />
            )}
          </DividedList>
        </Card>
        {canTakeGoods && (
          <Card heading={{ icon: 'truck-outline', title: t('note.driver.title') }}>
            <ThemedText variant="detail" color="textSecondary">
              {t('note.driver.message')}
            </ThemedText>
          </Card>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
