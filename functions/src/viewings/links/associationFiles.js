export function createAppleAssociation({ appleAppId }) {
  return { applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/invite/*' }] }] } };
}

export function createAndroidAssociation({ androidPackage, androidCertificateFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
