import { withPlugins, type ConfigPlugin } from "expo/config-plugins";

export const withContacts: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      "expo-contacts",
      {
        contactsPermission:
          "Ringwell shows who is calling and lets you edit your contacts. They are never uploaded.",
      },
    ],
    [
      "expo-speech-recognition",
      { speechRecognitionPermission: "Ringwell recognizes your voice commands on this phone." },
    ],
  ]);
