import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { appState } from './src/adapters/appState';
import { createBackgroundTasks } from './src/adapters/backgroundTasks/backgroundTasks';
import { cameraPermission } from './src/adapters/camera/cameraPermission';
import { QrCamera } from './src/adapters/camera/QrCamera';
import { startCrashReporting } from './src/adapters/crashReporting/crashReporting';
import { createId } from './src/adapters/createId';
import { device } from './src/adapters/device';
import { haptics } from './src/adapters/haptics';
import { keychain } from './src/adapters/keychain';
import { lockScreen } from './src/adapters/lockScreen';
import { createNetwork } from './src/adapters/network';
import { createNotifications } from './src/adapters/notifications/notifications';
import { createPushService } from './src/adapters/push/pushService';
import { ringer } from './src/adapters/ringer';
import { createServerClient } from './src/adapters/serverClient';
import { Shimmer } from './src/adapters/Shimmer';
import { createSocketClient } from './src/adapters/socketClient';
import { storage } from './src/adapters/storage';
import { systemSettings } from './src/adapters/systemSettings';
import { App } from './src/App';
import { createApplication } from './src/application/createApplication';
import { LockScreenApp } from './src/LockScreenApp';

const reportError = startCrashReporting();

const application = createApplication({
  appState,
  backgroundTasks: createBackgroundTasks({ onError: reportError }),
  createId,
  device,
  keychain,
  network: createNetwork(),
  notifications: createNotifications({ onError: reportError }),
  pushService: createPushService({ onError: reportError }),
  ringer,
  serverClient: createServerClient(),
  socketClient: createSocketClient(),
  storage,
  systemSettings,
});

// A push, a notification action or a retry job can start the process without
// rendering a root, so the application starts at module scope.
application.start();

function MainRoot() {
  return (
    <App
      application={application}
      QrCamera={QrCamera}
      cameraPermission={cameraPermission}
      Shimmer={Shimmer}
      haptics={haptics}
      onError={reportError}
    />
  );
}

function LockScreenRoot() {
  return (
    <LockScreenApp
      application={application}
      lockScreen={lockScreen}
      haptics={haptics}
      onError={reportError}
    />
  );
}

AppRegistry.registerComponent(appName, () => MainRoot);
AppRegistry.registerComponent('PagebellLockScreen', () => LockScreenRoot);
