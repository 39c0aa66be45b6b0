name: Release APK

on:
  push:
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci

      # Without this secret, and for every pull request, the APK is unsigned.
      - name: Write the keystore
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.MICWARDEN_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
            echo "MICWARDEN_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
          fi

      - name: Build
        working-directory: android
        env:
          MICWARDEN_KEYSTORE_PASSWORD: ${{ secrets.MICWARDEN_KEYSTORE_PASSWORD }}
          MICWARDEN_KEY_ALIAS: ${{ secrets.MICWARDEN_KEY_ALIAS }}
          MICWARDEN_KEY_PASSWORD: ${{ secrets.MICWARDEN_KEY_PASSWORD }}
        run: ./gradlew :app:testReleaseUnitTest :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Check the APK
        run: |
          apk_files=(android/app/build/outputs/apk/release/*.apk)
          permissions=$("$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions "${apk_files[0]}")
          echo "$permissions"
          if grep --quiet --fixed-strings android.permission.INTERNET <<<"$permissions"; then
            echo '::error::The release APK requests android.permission.INTERNET'
            exit 1
          fi
          # The icon font reaches the APK through its library's Gradle task.
          unzip -l "${apk_files[0]}" assets/fonts/Lucide.ttf

      - uses: actions/upload-artifact@v4
        with:
          name: micwarden-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
