import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useApplicationState } from '../../hooks/useApplication';
import { SettingsRow } from './SettingsRow';

export function ConnectionSection() {
  const connection = useApplicationState(state => state.connection);
  const deviceName = useApplicationState(state => state.deviceName);

  // Unpairing clears the connection before this screen unmounts.
  if (!connection) {
    return null;
  }
  const { serverUrl, userName } = connection;

  return (
    <>
      <SectionLabel>Connection</SectionLabel>
      <Card>
        <SettingsRow icon={Server} label="Server" value={serverUrl} />
        <SettingsRow icon={User} label="Name" value={userName} />
        <SettingsRow icon={Smartphone} label="Device" value={deviceName} />
      </Card>
    </>
  );
}
