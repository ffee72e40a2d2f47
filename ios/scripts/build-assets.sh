#!/bin/bash
# Run by the Assets target, before the app and the widgets are built.
set -eo pipefail

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
else
  source "$SRCROOT/.xcode.env"
fi
PATH="$(dirname "$NODE_BINARY"):$PATH"

cd "$SRCROOT/.."
if [ "$CONFIGURATION" = Release ]; then
  npm run assets -- --store
else
  npm run assets
fi
