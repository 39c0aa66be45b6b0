#!/usr/bin/env bash
# Compiles app.micwarden.core, runs its JUnit tests, and lints all Kotlin.
# Needs no Android SDK. JUNIT_CLASSPATH overrides the location of JUnit 4 and Hamcrest.
set -euo pipefail
cd "$(dirname "$0")/.."

junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
main_directory=android/app/src/main/java/app/micwarden/core
test_directory=android/app/src/test/java/app/micwarden/core
output_jar=build/kotlin/tests.jar

missing_tools=()
for command_name in java kotlinc ktlint; do
  command -v "$command_name" >/dev/null || missing_tools+=("$command_name is not on PATH")
done
IFS=: read -ra junit_jars <<<"$junit_classpath"
for jar in "${junit_jars[@]}"; do
  [ -f "$jar" ] || missing_tools+=("$jar does not exist (set JUNIT_CLASSPATH)")
done
if [ "${#missing_tools[@]}" -gt 0 ]; then
  printf 'Missing tool: %s\n' "${missing_tools[@]}" >&2
  echo 'docs/building.md lists what the Kotlin tests need.' >&2
  exit 1
fi

test_classes=()
for test_file in "$test_directory"/*Test.kt; do
  test_classes+=("app.micwarden.core.$(basename "$test_file" .kt)")
done

kotlinc -Werror -include-runtime -classpath "$junit_classpath" -d "$output_jar" "$main_directory" "$test_directory"
java -classpath "$output_jar:$junit_classpath:test/fixtures" org.junit.runner.JUnitCore "${test_classes[@]}"
ktlint --relative 'android/app/src/**/*.kt'
