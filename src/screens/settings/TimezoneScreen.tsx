import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {formatTimezone} from '../../features/localisation/formatters';
import type {MainScreenProps} from '../../features/navigation/routes';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {useServices} from '../../features/session/sessionContext';
import {getPhoneTimezone} from '../../features/settings/phoneTimezone';
import {searchTimezones} from '../../features/settings/timezoneSearch';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {PagedList} from '../../shared/ui/PagedList';
import {Screen} from '../../shared/ui/Screen';
import {TextField} from '../../shared/ui/TextField';
import {TimezoneChangeSheet} from '../../widgets/settings/TimezoneChangeSheet';

export const TimezoneScreen = ({navigation}: MainScreenProps<'Timezone'>) => {
  const {t} = useTranslation();
  const {settings, now} = usePatient();
  const {formatClockTime} = useTimeFormat();
  const phoneTimezone = getPhoneTimezone(useServices().locale);
  const [query, setQuery] = useState('');
  const [chosenTimezone, setChosenTimezone] = useState<string | null>(null);
  const timezones =
    query.trim() === ''
      ? uniq([settings.timezone, phoneTimezone])
      : searchTimezones(query);

  const chooseTimezone = (timezone: string) => {
    Keyboard.dismiss();
    setChosenTimezone(timezone);
  };
  const closeScreen = () => {
    setChosenTimezone(null);
    navigation.goBack();
  };
  const renderTimezone = (timezone: string) => {
    const isCurrent = timezone === settings.timezone;
    return (
      <ListRow
        key={timezone}
        icon={isCurrent ? 'circleCheck' : 'globe'}
        title={formatTimezone(timezone)}
        details={[
          t('settings:timezone.localTime', {
            time: formatClockTime(now, timezone),
          }),
          isCurrent && t('settings:timezone.current'),
          timezone === phoneTimezone && t('settings:timezone.phone'),
        ]}
        onPress={isCurrent ? undefined : () => chooseTimezone(timezone)}
      />
    );
  };

  return (
    <Screen
      title={t('settings:timezone.title')}
      onBack={() => navigation.goBack()}>
      <Card>
        <TextField
          label={t('settings:timezone.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      </Card>
      <Card isList>
        {timezones.length === 0 && (
          <ListRow
            icon="globe"
            title={t('settings:timezone.noMatch')}
            details={[t('settings:timezone.noMatchHint')]}
          />
        )}
        <PagedList
          key={query}
          items={timezones}
          initialCount={10}
          renderItem={renderTimezone}
        />
      </Card>
      {chosenTimezone !== null && (
        <TimezoneChangeSheet
          timezone={chosenTimezone}
          onChanged={closeScreen}
          onClose={() => setChosenTimezone(null)}
        />
      )}
    </Screen>
  );
};
