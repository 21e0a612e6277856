import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { MapView } from "@/app/maps/map-view";
import { useFormatDistance } from "@/app/maps/use-format-distance";
import { usePosition } from "@/app/maps/use-position";
import type { RouteProps } from "@/app/navigation/area";
import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import { useUser } from "@/hooks/use-user";
import { OPENSTREETMAP_CREDIT, type Business } from "@/lib/directory/businesses";
import { getCategoryDetails } from "@/lib/directory/categories";
import { measureDistanceM } from "@/lib/maps/distance";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, joinDetails } from "@/lib/text/format";

import { BusinessLoader } from "./business-loader";
import { CategoryAvatar } from "./category-avatar";
import { SpoofingNotice } from "./spoofing-notice";
import { VerificationRow } from "./verification-row";

function BusinessHeader({ business }: { business: Business }) {
  const { position } = usePosition();
  const formatDistance = useFormatDistance();
  const distance = position && `${formatDistance(measureDistanceM(position, business))} away`;
  return (
    <View className="items-center gap-1 px-5 pb-4">
      <CategoryAvatar category={business.category} size={80} />
      <Text role="heading" variant="title" className="pt-2 text-center">
        {business.name}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
        <Text color="muted">{joinDetails(getCategoryDetails(business.category).label, distance)}</Text>
        {business.verified && <Badge icon="verified" label="Verified" />}
      </View>
    </View>
  );
}

function BusinessPage({ business }: { business: Business }) {
  const { id: businessId, name, number, address, verified } = business;
  const navigation = useNavigation();
  const { device } = useRuntime().services;
  const user = useUser();
  const placeCall = useDialer();
  const runAction = useAction();
  const { spam, contactMatch, formattedNumber } = useCaller({
    dialString: number,
    presentation: "allowed",
  }).caller;

  const openDirections = () => navigation.navigate("Directions", { businessId });
  const openContact = () =>
    contactMatch
      ? navigation.navigate("ContactDetail", { contactId: contactMatch.contact.id })
      : navigation.navigate("ContactEdit", { number, name, isBusiness: true });
  const copyAddress = () => runAction(device.writeClipboard(address), { message: "Address copied" });

  return (
    <Screen>
      <ScreenScrollView>
        <BusinessHeader business={business} />
        <ActionTileRow>
          <ActionTile icon="call" label="Call" onPress={() => placeCall(number)} />
          <ActionTile icon="directions" label="Directions" onPress={openDirections} />
          <ActionTile
            icon={contactMatch ? "how-to-reg" : "person-add"}
            label={contactMatch ? "Saved" : "Save"}
            onPress={openContact}
          />
        </ActionTileRow>
        {spam && verified && <SpoofingNotice name={name} />}
        {spam && !verified && (
          <Banner
            icon={SPAM_CATEGORY_DETAILS[spam.category].icon}
            tone={SPAM_CATEGORY_DETAILS[spam.category].tone}
            message={`This number has been reported for ${SPAM_CATEGORY_DETAILS[spam.category].topic}.`}
            className="mt-3"
          />
        )}
        <CardSection>
          <Pressable
            role="button"
            aria-label="Open the map"
            onPress={openDirections}
            className="active:opacity-80"
          >
            <MapView label={`Map showing ${name}`} focus={[business]} pin={business} className="h-44" />
          </Pressable>
          {address !== "" && (
            <CardRow
              icon="place"
              title={address}
              trailing={
                <IconButton
                  icon="content-copy"
                  label="Copy address"
                  color="muted"
                  size={20}
                  className="-my-1 -mr-3"
                  onPress={copyAddress}
                />
              }
            />
          )}
          <CardRow
            icon="call"
            title={formattedNumber}
            subtitle="Calls and reports"
            onPress={() => navigation.navigate("NumberDetail", { dialString: number })}
          />
        </CardSection>
        <CardSection
          footer={joinDetails(
            `Last updated: ${formatDay(new Date(business.updatedAt))}`,
            business.isFromOpenStreetMap && OPENSTREETMAP_CREDIT,
          )}
        >
          <CardRow
            icon="edit"
            title="Suggest an edit"
            subtitle="Fix the name, number or location"
            onPress={() => navigation.navigate("BusinessEdit", { businessId })}
          />
          {user?.role === "moderator" && <VerificationRow business={business} />}
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}

export function BusinessScreen({ route }: RouteProps<"Business">) {
  return (
    <BusinessLoader businessId={route.params.businessId}>
      {(business) => <BusinessPage business={business} />}
    </BusinessLoader>
  );
}
