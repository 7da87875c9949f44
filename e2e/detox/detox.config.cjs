const { GATEWAY_PORT } = require('./ports.json');

const METRO_PORT = 8081;

// Debug builds of the real native projects, which load their JavaScript from `npm start` here.
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.cjs' }, jest: { setupTimeout: 300_000 } },
  configurations: {
    ios: {
      device: { type: 'ios.simulator', device: { type: process.env.DETOX_DEVICE ?? 'iPhone 17' } },
      app: {
        type: 'ios.app',
        binaryPath: '../../ios/build/Build/Products/Debug-iphonesimulator/PropertyPriceMap.app',
        build: [
          'cd ../.. && npx expo prebuild --platform ios &&',
          'xcodebuild -workspace ios/PropertyPriceMap.xcworkspace -scheme PropertyPriceMap',
          '-configuration Debug -sdk iphonesimulator -derivedDataPath ios/build',
        ].join(' '),
      },
    },
    android: {
      device: { type: 'android.emulator', device: { avdName: process.env.DETOX_DEVICE ?? 'Pixel_9' } },
      app: {
        type: 'android.apk',
        binaryPath: '../../android/app/build/outputs/apk/debug/app-debug.apk',
        build: [
          'cd ../.. && npx expo prebuild --platform android && node e2e/detox/add-android-runner.cjs &&',
          `cd android && NODE_PATH="${__dirname}/node_modules"`,
          './gradlew :app:assembleDebug :app:assembleAndroidTest -DtestBuildType=debug',
        ].join(' '),
        reversePorts: [METRO_PORT, GATEWAY_PORT],
      },
    },
  },
};
