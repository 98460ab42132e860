import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Card } from '../../components/base/Card';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { Icon } from '../../components/base/Icon';
import { Column } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../lib/navigation';
import { showToast } from '../../store/overlayStore';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { deleteAllData, describeImportError, exportRecords, importRecords } from './dataActions';
import { PRIVACY_SUMMARY } from './legalPages';

function withdrawAiConsent(): void {
  updateSettings({ aiConsentAt: null });
  showToast('We will ask again before sending anything.');
}

export function DataCard(): ReactElement {
  const { openTab } = useAppNavigation();
  const hasAiConsent = useSettingsStore((settings) => settings.aiConsentAt !== null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const importMutation = useMutation({ mutationFn: importRecords });

  const handleDelete = (): void => {
    setIsConfirmingDelete(false);
    openTab('Home');
    deleteAllData().catch(() => showToast('Your data could not be deleted. Please try again.'));
  };
  return (
    <Card title="Your data" caption={PRIVACY_SUMMARY}>
      <Column>
        <ListRow
          leading={<Icon name="share" />}
          title="Export my data"
          caption="One file to take to a new phone"
          onPress={() => exportRecords().catch(() => showToast('The file could not be saved.'))}
        />
        <ListRow
          leading={<Icon name="download" />}
          title="Import from a file"
          caption="Adds to what is already here"
          onPress={importMutation.mutate}
        />
        {importMutation.isError && (
          <Banner
            isAlert
            tone="danger"
            icon="warning"
            title="Nothing was imported"
            message={describeImportError(importMutation.error)}
          />
        )}
        {importMutation.data !== undefined && (
          <Banner
            isAlert
            tone="success"
            icon="checkCircle"
            title="Import finished"
            message={importMutation.data}
          />
        )}
        {hasAiConsent && (
          <ListRow
            leading={<Icon name="chat" />}
            title="Withdraw AI consent"
            onPress={withdrawAiConsent}
          />
        )}
        <ListRow
          leading={<Icon name="trash" color="danger" />}
          isDestructive
          title="Delete all my data"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Column>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete all your data?"
          message="Your chats, results, favourites, notes, household and settings will be deleted for good. Your subscription is not affected."
          confirmLabel="Delete everything"
          cancelLabel="Cancel"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}
