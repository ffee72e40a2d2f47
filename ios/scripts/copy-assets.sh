#!/bin/bash
# Copies the named asset groups into the product. JavaScriptCore cannot read the ones inside the Hermes bundle.
set -euo pipefail

destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/built"
mkdir -p "$destination"
for group in "$@"; do
  rsync -r --delete --include '*.json' --exclude '*' "$SRCROOT/../assets/built/$group/" "$destination/$group/"
done
