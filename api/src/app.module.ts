import { Module, type DynamicModule } from '@nestjs/common';
import { PlatformModule, type Surroundings } from './common/platform.module';
import { AuthModule } from './auth/auth.module';
import { BillingModule } from './billing/billing.module';
import { BusinessesModule } from './businesses/businesses.module';
import { CustomersModule } from './customers/customers.module';
import { DashboardModule } from './dashboard/dashboard.module';
import { FleetFilesModule } from './fleet-files/fleet-files.module';
import { HandoversModule } from './handovers/handovers.module';
import { HealthModule } from './health/health.module';
import { LinksModule } from './links/links.module';
import { ListingsModule } from './listings/listings.module';
import { MachinesModule } from './machines/machines.module';
import { MaintenanceModule } from './maintenance/maintenance.module';
import { MembershipsModule } from './memberships/memberships.module';
import { MovingInModule } from './moving-in/moving-in.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PhotosModule } from './photos/photos.module';
import { PlacesModule } from './places/places.module';
import { RatingsModule } from './ratings/ratings.module';
import { RentalsModule } from './rentals/rentals.module';
import { ReportsModule } from './reports/reports.module';
import { SavedChargesModule } from './saved-charges/saved-charges.module';
import { WorkOrdersModule } from './work-orders/work-orders.module';

@Module({
  imports: [
    AuthModule,
    BillingModule,
    BusinessesModule,
    CustomersModule,
    DashboardModule,
    FleetFilesModule,
    HandoversModule,
    HealthModule,
    LinksModule,
    ListingsModule,
    MachinesModule,
    MaintenanceModule,
    MembershipsModule,
    MovingInModule,
    NotificationsModule,
    PhotosModule,
    PlacesModule,
    RatingsModule,
    RentalsModule,
    ReportsModule,
    SavedChargesModule,
    WorkOrdersModule,
  ],
})
export class AppModule {
  static around(surroundings: Surroundings): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.around(surroundings)] };
  }
}
