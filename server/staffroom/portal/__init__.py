"""The company's web portal: views, forms and templates over the services that the API uses."""
