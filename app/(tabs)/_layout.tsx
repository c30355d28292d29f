import { Tabs } from "expo-router/js-tabs";

import { TabPill } from "@/components/shell/TabPill";

export default function TabsLayout() {
  return <Tabs tabBar={(props) => <TabPill {...props} />} screenOptions={{ headerShown: false }} />;
}
