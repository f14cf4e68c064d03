import { useState, type ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { useToasts } from '@/contexts/ToastContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';
import { searchCurrencies } from '@/utils/currencies';
import { AppText } from '../common/AppText';
import { LabelRow } from '../common/LabelRow';
import { NoMatchesCard } from '../common/NoMatchesCard';
import { SearchField } from '../common/SearchField';
import { ListScreen, SHORT_ROW_BATCHING } from '../navigation/ListScreen';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';

export function CurrencyScreen(): ReactElement {
  const { currencyCode } = useStoreValue('settings');
  const saveSettings = useSettingsUpdate();
  const toasts = useToasts();
  const { submitForm } = useFormSubmission(false);
  const [searchText, setSearchText] = useState('');
  // The order does not follow a selection, so that rows stay in position while the screen closes.
  const [initialCode] = useState(currencyCode);
  const currencies = searchCurrencies(searchText, initialCode);

  async function saveCurrency(code: string): Promise<boolean> {
    const isSaved = await saveSettings({ currencyCode: code });
    if (isSaved && code !== initialCode)
      toasts.showInfo(`Amounts were relabelled as ${code}, not converted`);
    return isSaved;
  }

  return (
    <ListScreen
      {...SHORT_ROW_BATCHING}
      header={
        <>
          <ScreenTitleBar title="Currency" summary="Settings" hasBackButton />
          <SearchField placeholder="Search currencies" onSearch={setSearchText} />
          <AppText variant="captionStrong" color="onCanvasSecondary" isCentered>
            Your amounts are relabelled, not converted.
          </AppText>
        </>
      }
      data={currencies}
      keyExtractor={({ code }) => code}
      renderItem={({ item, index }) => (
        <LabelRow
          title={item.name}
          subtitle={item.countries.length === 1 ? `${item.code} · ${item.countries[0]}` : item.code}
          isSelected={item.code === currencyCode}
          isFirst={index === 0}
          isLast={index === currencies.length - 1}
          onPress={() => submitForm(() => saveCurrency(item.code))}
        />
      )}
      ListEmptyComponent={<NoMatchesCard message="Try a name, country or code." />}
    />
  );
}
