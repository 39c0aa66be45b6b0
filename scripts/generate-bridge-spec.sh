#!/usr/bin/env bash
# Runs React Native's codegen as the Gradle build does, and writes the Java class
# that MicGuardModule.kt extends. Usage: generate-bridge-spec.sh [output_directory]
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=${1:-build/codegen}

get_codegen_setting() {
  node --print "require('./package.json').codegenConfig.$1"
}

mkdir -p "$output_directory"
node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  --platform android "$output_directory/schema.json" "$(get_codegen_setting jsSrcsDir)"
node node_modules/react-native/scripts/generate-specs-cli.js \
  --platform android \
  --schemaPath "$output_directory/schema.json" \
  --outputDir "$output_directory" \
  --libraryName "$(get_codegen_setting name)" \
  --javaPackageName "$(get_codegen_setting android.javaPackageName)"

ls "$output_directory/java/app/micwarden/NativeMicGuardSpec.java"
