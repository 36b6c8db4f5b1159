#!/usr/bin/env bash
# Checks what can be checked of our Kotlin modules without the Android SDK. It does not compile them.
set -euo pipefail
cd "$(dirname "$0")/.."

KTLINT_VERSION=1.8.0

if command -v ktlint >/dev/null; then
  ktlint=(ktlint)
elif command -v micromamba >/dev/null; then
  prefix="${XDG_CACHE_HOME:-$HOME/.cache}/offline-ledger/ktlint-$KTLINT_VERSION"
  [[ -x "$prefix/bin/ktlint" ]] || micromamba create --yes --quiet -p "$prefix" -c conda-forge "ktlint=$KTLINT_VERSION"
  ktlint=(micromamba run -p "$prefix" ktlint)
else
  echo "Checking the Kotlin needs ktlint on PATH, or micromamba to install it from conda-forge." >&2
  exit 1
fi

"${ktlint[@]}" --relative "modules/*/android/src/**/*.kt"
echo "ktlint found nothing."

# Autolinking and the manifests.
npx jest tests/modules
