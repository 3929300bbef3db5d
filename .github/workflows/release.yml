name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  verify:
    uses: ./.github/workflows/verify.yml

  sign:
    needs: verify
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    environment: release
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - name: Check that the tag matches package.json
        run: test "$GITHUB_REF_NAME" = "v$(jq --raw-output .version package.json)"
      - uses: ./.github/actions/set-up-node
      - uses: ./.github/actions/set-up-android
      - name: Build the signed APK
        working-directory: android
        env:
          GOOGLE_SERVICES_JSON: ${{ secrets.GOOGLE_SERVICES_JSON }}
          PAGEBELL_KEYSTORE_BASE64: ${{ secrets.PAGEBELL_KEYSTORE_BASE64 }}
          PAGEBELL_KEYSTORE_PATH: ${{ runner.temp }}/release.p12
          PAGEBELL_KEYSTORE_PASSWORD: ${{ secrets.PAGEBELL_KEYSTORE_PASSWORD }}
          PAGEBELL_KEY_ALIAS: ${{ secrets.PAGEBELL_KEY_ALIAS }}
          PAGEBELL_KEY_PASSWORD: ${{ secrets.PAGEBELL_KEY_PASSWORD }}
        run: |
          base64 --decode <<< "${PAGEBELL_KEYSTORE_BASE64:?}" > "$PAGEBELL_KEYSTORE_PATH"
          if [ -n "$GOOGLE_SERVICES_JSON" ]; then
            printenv GOOGLE_SERVICES_JSON > app/google-services.json
          fi
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
          mv app/build/outputs/apk/release/app-release.apk "$RUNNER_TEMP/pagebell.apk"
      - uses: actions/upload-artifact@cf430e030ddbb5b0abf93d22962f4752f3646cd9 # v7.0.2
        with:
          name: apk
          path: ${{ runner.temp }}/pagebell.apk
          if-no-files-found: error

  # The only job with write access runs no project or dependency code.
  publish:
    needs: sign
    runs-on: ubuntu-24.04
    timeout-minutes: 10
    permissions:
      actions: read
      attestations: write
      contents: write
      id-token: write
    env:
      GH_REPO: ${{ github.repository }}
      GH_TOKEN: ${{ github.token }}
    steps:
      - run: gh run download "$GITHUB_RUN_ID" --name apk
      - uses: actions/attest-build-provenance@4d101475d8b20a2381f78447822ac1eab6504dd8 # v4.2.2
        with:
          subject-path: pagebell.apk
      - name: Draft the release
        run: |
          sha256sum pagebell.apk > pagebell.apk.sha256
          gh release create "$GITHUB_REF_NAME" --draft --generate-notes --verify-tag \
            pagebell.apk pagebell.apk.sha256
