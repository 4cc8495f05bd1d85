import { useState } from 'react';
import { DISTANCE_UNITS, THEME_CHOICES } from '../../constants/choices';
import { CURRENCIES, CURRENCY_CODES } from '../../constants/currencies';
import { useDialogs } from '../../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettingsChange } from '../../hooks/useSettingsChange';
import { LANGUAGE_CODES, LANGUAGE_TABLES } from '../../i18n/languages';
import { ListSheet } from '../ListSheet';
import { optionsOf } from '../options';
import { Row } from '../Row';

/** A row that shows one setting and opens the list of its choices. */
function ListSetting({ name, icon, ...list }) {
  const { settings } = useLogbook().book;
  const { t } = useWording();
  const changeSettings = useSettingsChange();
  const [isOpen, setIsOpen] = useState(false);
  const { options, chosen = settings[name] } = list;
  const title = t(`settings.${name}`);

  return (
    <>
      <Row
        icon={icon}
        title={title}
        description={options.find(({ value }) => value === chosen).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListSheet
          title={title}
          chosen={chosen}
          onChoose={(value) => changeSettings({ [name]: value })}
          onClose={() => setIsOpen(false)}
          {...list}
        />
      )}
    </>
  );
}

export function LanguageSetting() {
  const { language } = useWording();
  const options = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGE_TABLES[value].name }));
  return <ListSetting name="language" icon="translate" options={options} chosen={language} />;
}

export function CurrencySetting() {
  const actions = useLogbookActions();
  const dialogs = useDialogs();
  const { t } = useWording();
  const { attempt } = useAttempt();
  const options = CURRENCY_CODES.map((value) => ({
    value,
    label: `${t(`currency.${value}`)} (${value})`,
    example: CURRENCIES[value].signs[0],
  }));

  const switchTo = (currency) =>
    attempt(() =>
      dialogs.during(t('settings.switchingCurrency'), (onProgress) =>
        actions.switchCurrency(currency, onProgress),
      ),
    );
  return (
    <ListSetting
      name="currency"
      icon="cash-multiple"
      options={options}
      hint={t('settings.currencyHint')}
      onChoose={switchTo}
    />
  );
}

export function ThemeSetting() {
  const { t } = useWording();
  return (
    <ListSetting
      name="theme"
      icon="theme-light-dark"
      options={optionsOf(t, 'theme', THEME_CHOICES)}
    />
  );
}

export function DistanceUnitSetting() {
  const { t } = useWording();
  return (
    <ListSetting
      name="distanceUnit"
      icon="ruler"
      options={optionsOf(t, 'unitName', DISTANCE_UNITS)}
      hint={t('settings.distanceUnitHint')}
    />
  );
}
