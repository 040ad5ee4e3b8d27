import { Appearance, TextInput } from "react-native";

// Chromium drops a media query's change event when `matches` is read before it
// fires, as any render does. So reads use another query than the listeners.
const darkSchemeQuery = matchMedia("(prefers-color-scheme: dark)");
Object.assign(Appearance, {
  getColorScheme: () => (darkSchemeQuery.matches ? "dark" : "light"),
});

// BottomSheetTextInput calls this on blur; react-native-web does not define it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => null,
});

// A browser scrolls even an `overflow: hidden` container to reveal a focused
// control, which displaces a sheet that is still sliding in.
document.head.insertAdjacentHTML(
  "beforeend",
  "<style>[role=dialog], [role=dialog] > div { overflow: clip !important; }</style>",
);

// expo-audio drops the promise of `play()`, which a browser rejects when a pause
// arrives before the sound has started. On a phone that is not an error.
const playMedia = HTMLMediaElement.prototype.play;
HTMLMediaElement.prototype.play = function playUnlessAborted() {
  return playMedia.call(this).catch((error: DOMException) => {
    if (error.name !== "AbortError") {
      throw error;
    }
  });
};
