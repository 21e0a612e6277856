import { testStoreBehavior } from "./store-behavior";
import { startMediaServer } from "./support";

testStoreBehavior(startMediaServer);
