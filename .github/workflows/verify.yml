name: Verify

on:
  pull_request:
  push:
    branches: [main]
  workflow_call:

permissions:
  contents: read

concurrency:
  group: verify-${{ github.ref }}
  cancel-in-progress: ${{ github.event_name == 'pull_request' }}

jobs:
  checks:
    runs-on: ubuntu-24.04
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: mamba-org/setup-micromamba@f457c30a868e4760d3a6fcea5f25dc655b8edf39 # v3
        with:
          init-shell: none
      - run: bash .ci/run

  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: ./.github/actions/set-up-node
      - uses: ./.github/actions/set-up-android
      - name: Compile the release variant with a temporary key
        working-directory: android
        env:
          PAGEBELL_KEYSTORE_PATH: ${{ runner.temp }}/temporary.p12
          PAGEBELL_KEYSTORE_PASSWORD: temporary
          PAGEBELL_KEY_ALIAS: temporary
          PAGEBELL_KEY_PASSWORD: temporary
        run: |
          keytool -genkeypair -keyalg RSA -validity 1 -dname CN=Temporary -alias "$PAGEBELL_KEY_ALIAS" \
            -keystore "$PAGEBELL_KEYSTORE_PATH" -storepass "$PAGEBELL_KEYSTORE_PASSWORD"
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: ./.github/actions/set-up-node
      - run: bundle install
      - run: bundle exec pod install
        working-directory: ios
      - name: Compile the release configuration without signing
        working-directory: ios
        run: >-
          xcodebuild build -quiet -workspace Pagebell.xcworkspace -scheme Pagebell
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
