#!/usr/bin/env bash
# Builds the release JavaScript bundle and its Hermes bytecode in build/android/.
# Fails when the bundle holds development code or exceeds the size limit.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/android
bundle_file=$output_directory/index.android.bundle
bytecode_file=$bundle_file.hbc
bytecode_limit_bytes=5000000

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$output_directory"
# Like the Gradle build, this leaves minification to hermesc.
node_modules/.bin/react-native bundle --platform android --dev false --minify false \
  --entry-file index.js --bundle-output "$bundle_file" \
  --sourcemap-output "$bundle_file.map" --assets-dest "$output_directory/res"

development_sources=$(node --print "
  JSON.parse(fs.readFileSync('$bundle_file.map', 'utf8')).sources
    .map((source) => path.relative('.', source))
    .filter((source) => /^(dev|test)\//.test(source))
    .join('\n')")
if [ -n "$development_sources" ]; then
  printf 'The release bundle includes development code:\n%s\n' "$development_sources" >&2
  exit 1
fi

"$hermesc" -w -O -emit-binary -output-source-map -out "$bytecode_file" "$bundle_file"

bytecode_bytes=$(($(wc -c <"$bytecode_file")))
if [ "$bytecode_bytes" -ge "$bytecode_limit_bytes" ]; then
  echo "$bytecode_file has $bytecode_bytes bytes; it must stay below $bytecode_limit_bytes." >&2
  exit 1
fi
echo "$bytecode_file: $bytecode_bytes bytes"
