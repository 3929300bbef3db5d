import Info from 'lucide-react-native/icons/info';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useApplicationState } from '../../hooks/useApplication';
import { SettingsRow } from './SettingsRow';

export function ConnectionSection() {
  const connection = useApplicationState(state => state.connection);
  const deviceName = useApplicationState(state => state.deviceName);
  const appVersion = useApplicationState(state => state.appVersion);

  // Unpairing clears the connection before this screen unmounts.
  if (!connection) {
    return null;
  }
  const { serverUrl, userName, serverVersion } = connection;

  return (
    <>
      <SectionLabel>Connection</SectionLabel>
      <Card>
        <SettingsRow icon={Server} label="Server" value={serverUrl} />
        <SettingsRow icon={User} label="Name" value={userName} />
        <SettingsRow icon={Smartphone} label="Device" value={deviceName} />
      </Card>
      <SectionLabel>About</SectionLabel>
      <Card>
        <SettingsRow icon={Info} label="App version" value={appVersion} />
        <SettingsRow icon={Tag} label="Server version" value={serverVersion} />
      </Card>
    </>
  );
}
