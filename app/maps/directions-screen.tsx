import { useState } from "react";

import { BusinessLoader } from "@/app/directory/business-loader";
import type { RouteProps } from "@/app/navigation/area";
import type { Route, TravelMode } from "@/lib/maps/route";

import { GuidanceView } from "./guidance-view";
import { RoutePreview } from "./route-preview";

export function DirectionsScreen({ navigation, route: { params } }: RouteProps<"Directions">) {
  const [trip, setTrip] = useState<{ route: Route; mode: TravelMode }>();
  return (
    <BusinessLoader businessId={params.businessId}>
      {(business) =>
        trip ? (
          <GuidanceView
            business={business}
            {...trip}
            onEnd={() => setTrip(undefined)}
            onArrive={navigation.goBack}
          />
        ) : (
          <RoutePreview business={business} onStart={(route, mode) => setTrip({ route, mode })} />
        )
      }
    </BusinessLoader>
  );
}
