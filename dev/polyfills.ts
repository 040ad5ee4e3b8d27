import { TextInput } from "react-native";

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
