name: Android APK

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    # The image includes the Android SDK.
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    env:
      EXPO_NO_TELEMETRY: '1'
      # Without these repository variables the app works on the LAN only.
      EXPO_PUBLIC_FIREBASE_API_KEY: ${{ vars.FIREBASE_API_KEY }}
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: ${{ vars.FIREBASE_PROJECT_ID }}
      EXPO_PUBLIC_FIREBASE_APP_ID: ${{ vars.FIREBASE_APP_ID }}
      EXPO_PUBLIC_FIREBASE_REGION: ${{ vars.FIREBASE_REGION }}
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
      - uses: gradle/actions/setup-gradle@v5
      - run: npm ci
      - name: Generate the Android project
        working-directory: apps/phone
        run: npx expo prebuild --platform android --no-install
      - name: Build the APK, signed with the debug key
        working-directory: apps/phone/android
        # Above the template's memory limits, for the number of Kotlin modules.
        run: >-
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
          '-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g'
      - uses: actions/upload-artifact@v4
        with:
          name: nearside-apk
          path: apps/phone/android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
