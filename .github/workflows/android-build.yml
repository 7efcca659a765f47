name: Android build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

permissions:
  contents: read

jobs:
  build:
    name: Build the ${{ matrix.app }} APK
    runs-on: ubuntu-latest
    timeout-minutes: 90
    strategy:
      fail-fast: false
      matrix:
        include:
          - app: phone
            directory: android
            gradle-arguments: :app:testReleaseUnitTest :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
          - app: watch
            directory: wear
            gradle-arguments: :core:test :app:assembleRelease
    steps:
      - uses: actions/checkout@v4

      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17

      - uses: gradle/actions/setup-gradle@v4

      - if: matrix.app == 'phone'
        uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm

      - if: matrix.app == 'phone'
        run: npm ci

      # Without the secret, as on a pull request from a fork, the APK is left unsigned.
      - name: Decode the release keystore
        env:
          KEYSTORE_BASE64: ${{ secrets.LAPBOARD_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"
            echo "LAPBOARD_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
          fi

      - name: Build
        working-directory: ${{ matrix.directory }}
        env:
          LAPBOARD_KEYSTORE_PASSWORD: ${{ secrets.LAPBOARD_KEYSTORE_PASSWORD }}
          LAPBOARD_KEY_ALIAS: ${{ secrets.LAPBOARD_KEY_ALIAS }}
          LAPBOARD_KEY_PASSWORD: ${{ secrets.LAPBOARD_KEY_PASSWORD }}
        run: ./gradlew ${{ matrix.gradle-arguments }}

      - uses: actions/upload-artifact@v4
        with:
          name: lapboard-${{ matrix.app }}
          path: |
            ${{ matrix.directory }}/app/build/outputs/apk/release/*.apk
            ${{ matrix.directory }}/app/build/outputs/mapping/release/mapping.txt
          if-no-files-found: error
