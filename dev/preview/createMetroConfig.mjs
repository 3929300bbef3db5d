import { mergeConfig } from '@react-native/metro-config';
import phoneConfig from '../../metro.config.js';

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

export function createMetroConfig({ onBundleError }) {
  return mergeConfig(phoneConfig, {
    watchFolders: [phoneConfig.projectRoot],
    resolver: {
      platforms: ['web'],
      resolveRequest,
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    // The phone's polyfills and set-up module would replace the browser's console and timers.
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          onBundleError(event.error);
        }
      },
    },
  });
}
