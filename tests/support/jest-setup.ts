import "./native-mocks";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 15_000 });
