#!/usr/bin/env bash
# Checks what can be checked of our Kotlin modules without the Android SDK. Only the timetable's rules are compiled.
set -euo pipefail
cd "$(dirname "$0")/.."

PACKAGES=(ktlint=1.8.0 kotlin=2.3.20)

if command -v ktlint >/dev/null && command -v kotlinc >/dev/null; then
  tool=(env)
elif command -v micromamba >/dev/null; then
  prefix="${XDG_CACHE_HOME:-$HOME/.cache}/offline-ledger/$(echo "${PACKAGES[*]}" | tr ' =' '_-')"
  [[ -x "$prefix/bin/kotlinc" ]] || micromamba create --yes --quiet -p "$prefix" -c conda-forge "${PACKAGES[@]}"
  tool=(micromamba run -p "$prefix")
else
  echo "Checking the Kotlin needs ktlint and kotlinc on PATH, or micromamba to install them from conda-forge." >&2
  exit 1
fi

"${tool[@]}" ktlint --relative "modules/*/android/src/**/*.kt" "tests/modules/*.kt"
echo "ktlint found nothing."

rules=modules/reminder-alarms/android/src/main/java/app/offlineledger/reminders
"${tool[@]}" kotlinc "$rules/Rings.kt" "$rules/Progress.kt" tests/modules/ProgressTest.kt -d build/kotlin
"${tool[@]}" kotlin -classpath build/kotlin app.offlineledger.reminders.ProgressTestKt

# Autolinking and the manifests.
npx jest tests/modules
